import { ErrorBanner } from '../../../components/ErrorBanner';
import { IconButton } from '../../../components/IconButton';
import { Screen } from '../../../components/layout/Screen';
import { ScreenFrame } from '../../../components/layout/ScreenFrame';
import { OnlineButton } from '../../../components/OnlineButton';
import { useToast } from '../../../components/Toast';
import { useDevice } from '../../../contexts/DeviceContext';
import { formatCount } from '../../../domain/text';
import type { ScreenProps } from '../../../navigation/types';
import { useImportDrawMutation, usePreviewDrawMutation } from '../../../services/api/draw';
import { DrawFormatGuide } from './DrawFormatGuide';
import { DrawPreviewList } from './DrawPreviewList';
import { countActions } from './DrawPreviewSummary';

const MAX_FILE_SIZE = 1024 * 1024;
const HEADER = { eyebrow: 'Water polo', title: 'Import draw' };

export function DrawImportScreen({ navigation, route }: ScreenProps<'DrawImport'>) {
  const { files } = useDevice();
  const toast = useToast();
  const previewMutation = usePreviewDrawMutation(route.params.competitionId);
  const importMutation = useImportDrawMutation(route.params.competitionId);

  async function previewPickedFile() {
    const file = await files.pickCsv();
    if (!file) return;
    if ((file.size ?? 0) > MAX_FILE_SIZE) {
      return toast.showError("That file is over 1 MB. Check that it's the draw, saved as CSV.");
    }
    importMutation.reset();
    previewMutation.mutate(file);
  }
  const chooseFile = () =>
    void previewPickedFile().catch(() => toast.showError("That file couldn't be opened."));

  if (!previewMutation.isSuccess) {
    const footer = (
      <>
        <ErrorBanner error={previewMutation.error} />
        <OnlineButton
          label="Choose CSV file"
          icon="file-upload-outline"
          isLoading={previewMutation.isPending}
          onPress={chooseFile}
        />
      </>
    );
    return (
      <Screen {...HEADER} footer={footer}>
        <DrawFormatGuide />
      </Screen>
    );
  }

  const { data: preview, variables: file } = previewMutation;
  const changeCount = countActions(preview, 'create', 'update');
  const importFile = () =>
    importMutation.mutate(file, {
      onSuccess({ createdCount, updatedCount }) {
        toast.showSuccess(`Draw imported: ${createdCount} new, ${updatedCount} changed`);
        navigation.goBack();
      },
    });
  const footer =
    preview.errors.length > 0 ? (
      <OnlineButton label="Choose the fixed file" onPress={chooseFile} />
    ) : (
      <>
        <ErrorBanner error={importMutation.error} />
        <OnlineButton
          label={
            changeCount === 0
              ? 'Already up to date'
              : `Import ${formatCount(changeCount, 'match', 'matches')}`
          }
          isDisabled={changeCount === 0}
          isLoading={importMutation.isPending}
          onPress={importFile}
        />
      </>
    );
  return (
    <ScreenFrame
      {...HEADER}
      actions={
        <IconButton icon="file-replace-outline" label="Choose another file" onPress={chooseFile} />
      }
      footer={footer}
    >
      <DrawPreviewList fileName={file.name} preview={preview} />
    </ScreenFrame>
  );
}
