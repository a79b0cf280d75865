import type { ReactNode } from 'react';
import {
  AppText,
  Banner,
  Button,
  Card,
  DimensionIcon,
  IconTile,
  ListGroup,
  ListRow,
  Screen,
  Section,
  StackHeader,
} from '../ui';

interface ChooseFileStepProps {
  errorMessage: string | null;
  onChoose: () => void;
}

export function ChooseFileStep({ errorMessage, onChoose }: ChooseFileStepProps): ReactNode {
  return (
    <Screen
      // A new key scrolls back to the top, where the message appears.
      key={errorMessage}
      testID="import"
      header={<StackHeader title="Restore or import" />}
      footer={
        <Button
          label={errorMessage ? 'Choose another file' : 'Choose a file'}
          icon="folder-open-outline"
          onPress={onChoose}
          testID="import.choose"
        />
      }
    >
      {errorMessage ? (
        <Banner
          icon="alert-circle"
          color="danger"
          title="Nothing was imported"
          message={errorMessage}
          testID="import.error"
        />
      ) : (
        <Card isHero>
          <AppText variant="heading">Bring your history with you</AppText>
          <AppText color="textMuted">
            Choose a file and see what is in it before anything is added. It is read on this phone
            and never uploaded.
          </AppText>
        </Card>
      )}
      <Section title="Files that work">
        <ListGroup>
          <ListRow
            leading={<IconTile icon="archive" color="accent" />}
            title="Tessera backup"
            subtitle="The JSON file from Export in Settings. It is merged with what is already here."
          />
          <ListRow
            leading={<DimensionIcon dimension="mood" />}
            title="Daylio"
            subtitle="Its CSV export, not its backup. Brings moods, activities and notes."
          />
          <ListRow
            leading={<DimensionIcon dimension="cycle" />}
            title="drip"
            subtitle="Its CSV export. Brings periods, symptoms, temperatures and notes."
          />
        </ListGroup>
      </Section>
    </Screen>
  );
}
