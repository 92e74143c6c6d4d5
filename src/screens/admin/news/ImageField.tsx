import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { PostImage } from '../../../components/cards/PostImage';
import { Field } from '../../../components/fields/Field';
import { getInputErrorMessage, type InputError } from '../../../components/fields/useForm';
import { useDevice } from '../../../contexts/DeviceContext';
import { getErrorMessage } from '../../../services/api/errorMessages';
import type { useUploadImageMutation } from '../../../services/api/news';
import type { Schema } from '../../../services/api/types';

const MAX_FILE_SIZE = 10 * 1024 * 1024;

interface ImageFieldProps {
  imageUrl: string | null;
  /** The form owns the upload, because it cannot be submitted while one is running. */
  upload: ReturnType<typeof useUploadImageMutation>;
  error?: InputError;
  onChange(image: Schema<'NewsImage'> | null): void;
}

export function ImageField({ imageUrl, upload, error, onChange }: ImageFieldProps) {
  const { files } = useDevice();
  const [failureMessage, setFailureMessage] = useState<string>();

  async function chooseImage() {
    setFailureMessage(undefined);
    try {
      const file = await files.pickImage();
      if (!file) return;
      if ((file.size ?? 0) > MAX_FILE_SIZE) setFailureMessage('Choose a photo of 10 MB or less.');
      else onChange(await upload.mutateAsync(file));
    } catch (cause) {
      setFailureMessage(getErrorMessage(cause));
    }
  }

  return (
    <Field label="Photo (optional)" errorMessage={failureMessage ?? getInputErrorMessage(error)}>
      {imageUrl ? (
        <PostImage imageUrl={imageUrl} className="mb-1 aspect-video w-full rounded-card" />
      ) : null}
      <View className="flex-row gap-2.5">
        <Button
          label={imageUrl ? 'Change' : 'Add a photo'}
          icon="image-plus"
          variant="secondary"
          className="flex-1"
          isLoading={upload.isPending}
          onPress={() => void chooseImage()}
        />
        {imageUrl ? (
          <Button
            label="Remove"
            variant="subtle"
            className="flex-1"
            onPress={() => onChange(null)}
          />
        ) : null}
      </View>
    </Field>
  );
}
