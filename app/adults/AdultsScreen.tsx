import { Page } from '@/components/Page';
import type { ScreenProps } from '@/types/navigation';

export function AdultsScreen({ navigation }: ScreenProps<'Adults'>) {
  return (
    <Page title="Adults" onBack={navigation.goBack}>
      {null}
    </Page>
  );
}
