import { Page } from '@/components/Page';
import type { ScreenProps } from '@/types/navigation';

export function MyAssignmentsScreen({ navigation }: ScreenProps<'MyAssignments'>) {
  return (
    <Page title="MyAssignments" onBack={navigation.goBack}>
      {null}
    </Page>
  );
}
