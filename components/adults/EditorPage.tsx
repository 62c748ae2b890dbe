import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/Dialog';
import { EmptyNote } from '@/components/EmptyNote';
import { Page } from '@/components/Page';
import { Problem } from './Problem';

interface Props {
  title: string;
  /** Why nothing can be saved here, as the editor opens. It then takes the form's place. */
  refusal: string | null;
  /** Shown by Save, for a problem that may be scrolled out of view. */
  problem?: string | false;
  onSave: () => void;
  /** From `useDraft`. */
  question: { onConfirm: () => void; onCancel: () => void } | null;
  children: ReactNode;
}

/** A form with Save above the keyboard, and a question before its entries are lost. */
export function EditorPage({ title, problem, onSave, question, children, ...props }: Props) {
  const { goBack } = useNavigation();
  const [refusal] = useState(props.refusal);
  const footer = (
    <>
      <Problem text={problem} />
      <Button label="Save" onPress={onSave} />
    </>
  );
  return (
    <Page title={title} onBack={goBack} footer={refusal ? null : footer}>
      {refusal ? (
        <EmptyNote icon="alert-circle-outline" title="Cannot add another" line={refusal} />
      ) : (
        children
      )}
      {question && (
        <ConfirmDialog
          title="Discard your changes?"
          message="What you entered here has not been saved."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          {...question}
        />
      )}
    </Page>
  );
}
