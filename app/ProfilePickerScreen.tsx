import { Page } from '@/components/Page';
import type { ScreenProps } from '@/types/navigation';

export function ProfilePickerScreen({ navigation }: ScreenProps<'ProfilePicker'>) {
  return (
    <Page title="ProfilePicker" onBack={navigation.goBack}>
      {null}
    </Page>
  );
}
