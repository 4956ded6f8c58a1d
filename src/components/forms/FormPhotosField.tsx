import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import type { DraftPhoto } from '../../utils/photos';
import { AddPhotosButton } from '../images/AddPhotosButton';
import { PhotoStrip } from '../images/PhotoStrip';

type FormPhotosFieldProps<Values extends FieldValues> = {
  control: Control<Values>;
  name: FieldPathByValue<Values, DraftPhoto[]>;
};

export function FormPhotosField<Values extends FieldValues>(props: FormPhotosFieldProps<Values>) {
  const { value, onChange } = useController(props).field;
  const photos: DraftPhoto[] = value;
  return (
    <>
      <PhotoStrip photos={photos} onChange={onChange} />
      <AddPhotosButton
        photoCount={photos.length}
        onAdd={(addedPhotos) => onChange([...photos, ...addedPhotos])}
      />
    </>
  );
}
