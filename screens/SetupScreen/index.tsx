import { useIsFocused } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { Button } from '../../components/controls/Button';
import { CompoundFields } from '../../components/compoundFields/CompoundFields';
import { SitesField } from '../../components/compoundFields/SitesField';
import { FieldError } from '../../components/fields/FieldError';
import { IconButton } from '../../components/controls/IconButton';
import { ScreenTitle } from '../../components/layout/ScreenTitle';
import { StackScreen } from '../../components/layout/StackScreen';
import { TimingFields } from '../../components/timingFields/TimingFields';
import { selectKind } from '../../domain/compounds/compoundDraft';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { RootScreenProps } from '../../navigation/routes';
import { SPACING } from '../../theme/metrics';
import { AndroidBackHandler } from './components/AndroidBackHandler';
import { ImportButton } from './components/ImportButton';
import { KindQuestion } from './components/KindQuestion';
import { ProgressBar } from './components/ProgressBar';
import { RestoreButton } from './components/RestoreButton';
import { QUESTIONS, useSetup } from './useSetup';

export function SetupScreen({ navigation, route }: RootScreenProps<'Setup'>) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const { question, compoundState, timingState, ...setup } = useSetup();
  const { draft, updateDraft } = compoundState;
  const questionNumber = QUESTIONS.indexOf(question) + 1;
  const title = t(`routines.setup.${question === 'compound' ? draft.kind : question}Title`);

  useAnnouncement(title);
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [question]);

  return (
    <StackScreen
      scrollRef={scrollRef}
      leadingButton={question === 'kind' ? 'none' : 'back'}
      onLeadingPress={setup.showPreviousQuestion}
      headerCenter={<ProgressBar filledCount={questionNumber} segmentCount={QUESTIONS.length} />}
      headerTrailing={
        route.params?.isFirstRun ? (
          <Button
            label={t('routines.setup.skip')}
            variant="secondaryText"
            isCompact
            onPress={navigation.goBack}
            style={styles.skipButton}
          />
        ) : (
          <IconButton icon={X} accessibilityLabel={t('ui.close')} onPress={navigation.goBack} />
        )
      }
      headerContent={
        <View style={styles.title}>
          <ScreenTitle
            eyebrow={t('routines.setup.progress', {
              number: questionNumber,
              total: QUESTIONS.length,
            })}
            title={title}
          />
        </View>
      }
      footer={
        <>
          <FieldError message={setup.errorMessage} />
          <Button
            key={question}
            label={t(question === 'timing' ? 'routines.setup.finish' : 'routines.setup.continue')}
            isBusy={setup.isBusy}
            onPress={setup.submitAnswer}
          />
        </>
      }
    >
      {isFocused && question !== 'kind' && (
        <AndroidBackHandler onBack={setup.showPreviousQuestion} />
      )}
      {question === 'kind' && (
        <>
          <KindQuestion
            kind={draft.kind}
            onChange={(kind) => updateDraft(selectKind(draft, kind))}
          />
          <View>
            <ImportButton />
            <RestoreButton />
          </View>
        </>
      )}
      {question === 'compound' && <CompoundFields isShort state={compoundState} />}
      {question === 'timing' && (
        <>
          <TimingFields
            state={timingState}
            dateLabel={t('routines.timing.firstDate')}
            allowsAsNeeded
            onScrollRequest={(y) => scrollRef.current?.scrollTo({ y })}
          />
          <SitesField state={compoundState} />
        </>
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: SPACING.xl, paddingBottom: SPACING.md },
  skipButton: { marginRight: -SPACING.sm },
});
