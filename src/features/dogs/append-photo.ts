/** React Native streams a part that has a `uri` from that file. The DOM's FormData type lacks this overload. */
export async function appendPhoto(formData: FormData, uri: string): Promise<void> {
  formData.append('photo', { uri, name: 'photo.jpg', type: 'image/jpeg' } as unknown as Blob);
}
