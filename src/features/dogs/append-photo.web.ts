/** `uri` is the object URL of the resized photo. */
export async function appendPhoto(formData: FormData, uri: string): Promise<void> {
  const response = await fetch(uri);
  formData.append('photo', await response.blob(), 'photo.jpg');
}
