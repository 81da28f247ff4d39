import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useEntryForm } from '../../hooks/useEntryForm';
import { useAppSelector } from '../../store/hooks';
import { selectIsLocked } from '../../store/slices/lock';
import { spacing } from '../../theme';
import type { EntryDraft } from '../../types/journal';
import type { RichTextEditorHandle } from '../../types/services/editor';
import { Banner } from '../common/Banner';
import { ErrorBoundary } from '../common/ErrorBoundary';
import { ScreenHeader } from '../common/ScreenHeader';
import { LockGate } from '../privacy/LockGate';

import { EditorHeader } from './EditorHeader';
import { EntryFields } from './EntryFields';
import { UnsavedChangesGuard } from './UnsavedChangesGuard';

interface EntryEditorProps {
  initialDraft: EntryDraft;
}

/** Holds the draft above the lock gate and the error boundary, so that neither can discard it. */
export function EntryEditor({ initialDraft }: EntryEditorProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isLocked = useAppSelector(selectIsLocked);
  const form = useEntryForm(initialDraft);
  const editorRef = useRef<RichTextEditorHandle>(null);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.container}
    >
      {isLocked ? (
        <ScreenHeader />
      ) : (
        <EditorHeader form={form} onOpenModal={() => editorRef.current?.blur()} />
      )}
      {form.saveError && (
        <View style={styles.banner}>
          <Banner
            tone="error"
            icon="alert-circle-outline"
            title={t('editor.notSaved')}
            message={t(`errors.${form.saveError.code ?? 'unexpected'}`)}
            action={{ label: t('common.tryAgain'), onPress: form.flushChanges }}
          />
        </View>
      )}
      <LockGate>
        <ErrorBoundary>
          <EntryFields form={form} editorRef={editorRef} />
        </ErrorBoundary>
      </LockGate>
      <UnsavedChangesGuard form={form} />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  banner: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
