import {
  api,
  type DogChanges,
  type NewDog,
  type OwnDog,
  useCreateDogMutation,
  useUpdateDogMutation,
} from '@/api/generated';
import { appendPhoto } from './append-photo';

interface DogUpload {
  dogId: string | undefined;
  fields: DogChanges;
  photoUri: string;
}

/** The multipart variant of createDog and updateDog. The generated client sends only JSON. */
const { useUploadDogMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    uploadDog: build.mutation<OwnDog, DogUpload>({
      async queryFn({ dogId, fields, photoUri }, _api, _extraOptions, sendRequest) {
        const body = new FormData();
        body.append('dog', JSON.stringify(fields));
        await appendPhoto(body, photoUri);
        const { data, error } = await sendRequest(
          dogId ? { method: 'PATCH', url: `/dogs/${dogId}`, body } : { method: 'POST', url: '/dogs', body },
        );
        return error ? { error } : { data: data as OwnDog };
      },
    }),
  }),
});

/** `newPhotoUri` is a local file, an empty string to remove the photo, or undefined to keep it. */
type SaveDog = (fields: NewDog, newPhotoUri: string | undefined) => Promise<OwnDog>;

/** Returns a function that creates a dog, or updates `base`, in one request with its photo. */
export function useSaveDog(base: OwnDog | undefined): SaveDog {
  const [createDog] = useCreateDogMutation();
  const [updateDog] = useUpdateDogMutation();
  const [uploadDog] = useUploadDogMutation();

  return (fields, newPhotoUri) => {
    if (newPhotoUri) return uploadDog({ dogId: base?.id, fields: { ...fields, base }, photoUri: newPhotoUri }).unwrap();
    if (!base) return createDog({ newDog: fields }).unwrap();
    return updateDog({ id: base.id, dogChanges: { ...fields, base, shouldRemovePhoto: newPhotoUri === '' } }).unwrap();
  };
}
