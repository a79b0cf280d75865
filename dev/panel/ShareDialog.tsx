import { useMemo, type ReactNode } from 'react';
import { AppText, Dialog } from '../../src/components/ui';
import { useStoreValue } from '../../src/hooks/useStoreValue';
import type { FakeFileSharer } from '../fakes/FakeFileSharer';
import type { FakeFileStore } from '../fakes/FakeFileStore';

interface ShareDialogProps {
  fileSharer: FakeFileSharer;
  fileStore: FakeFileStore;
}

export function ShareDialog({ fileSharer, fileStore }: ShareDialogProps): ReactNode {
  const file = useStoreValue(fileSharer.sharedFile);
  const dataUri = useMemo(
    () => file && fileStore.createDataUri(file.uri, file.mimeType),
    [file, fileStore],
  );
  if (!file || !dataUri) return null;
  const fileName = file.uri.split('/').pop();
  // react-native-web renders these props as a link; React Native ignores them.
  const linkProps = { href: dataUri, hrefAttrs: { download: fileName } };
  const closeDialog = (): void => fileSharer.sharedFile.setValue(null);
  return (
    <Dialog
      isVisible
      title={file.dialogTitle}
      message="A phone shows the Android share sheet here."
      onDismiss={closeDialog}
      actions={[{ label: 'Done', onPress: closeDialog, testID: 'dev.share.close' }]}
    >
      <AppText color="accent" {...linkProps} testID="dev.share.download">
        Download {fileName}
      </AppText>
    </Dialog>
  );
}
