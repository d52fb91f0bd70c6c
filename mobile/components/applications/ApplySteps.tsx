import type { ReactNode } from 'react';
import { View } from 'react-native';
import StepIndicator from 'react-native-step-indicator';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useText } from '@/hooks/useText';
import { useTheme } from '@/hooks/useTheme';

export const applySteps = ['profile', 'letter', 'attachments', 'confirm'] as const;

export function ApplySteps({ current }: { current: number }): ReactNode {
  const { t } = useText();
  const { colors, scheme } = useTheme();
  const labels = applySteps.map((step) => t(`apply.step_${step}`));
  return (
    <View
      accessible
      role="img"
      aria-label={t('apply.stepOf', { step: current + 1, of: labels.length, name: labels[current] })}
      style={{ marginHorizontal: -12, pointerEvents: 'none' }}
    >
      <StepIndicator
        key={scheme}
        stepCount={labels.length}
        currentPosition={current}
        labels={labels}
        renderLabel={({ label, position }) => (
          <Text
            variant="meta"
            centred
            maxFontSizeMultiplier={1.15}
            weight={position === current ? 'bold' : 'regular'}
            tone={position === current ? 'text' : 'quiet'}
            style={{ maxWidth: '100%' }}
          >
            {label}
          </Text>
        )}
        renderStepIndicator={({ position }) =>
          position < current ? (
            <Icon name="checkmark" size={16} color="onAccent" />
          ) : (
            <Text weight="bold" allowFontScaling={false} tone={position === current ? 'onAccent' : 'quiet'}>
              {position + 1}
            </Text>
          )
        }
        customStyles={{
          stepIndicatorSize: 30,
          currentStepIndicatorSize: 30,
          currentStepStrokeWidth: 0,
          separatorFinishedColor: colors.accent,
          separatorUnFinishedColor: colors.hairline,
          stepIndicatorCurrentColor: colors.accent,
          stepIndicatorFinishedColor: colors.accent,
          stepIndicatorUnFinishedColor: colors.hairline,
        }}
      />
    </View>
  );
}
