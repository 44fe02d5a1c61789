import styled from 'styled-components/native';
import { toTint } from '../../theme/colors';
import { radius, sizes, spacing } from '../../theme/metrics';
import { Column, Fill } from '../layout/Flex';
import { Icon, type IconName } from '../ui/Icon';
import { ScalePressable } from '../ui/ScalePressable';
import { Text } from '../ui/Text';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
}

export interface OptionListProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
}

export function OptionList<Value extends string>({
  label,
  options,
  value,
  onChange,
}: OptionListProps<Value>) {
  return (
    <Column $gap="sm" role="radiogroup" aria-label={label}>
      {options.map(option => (
        <OptionRow
          key={option.value}
          role="radio"
          aria-label={option.label}
          accessibilityHint={option.description}
          aria-checked={option.value === value}
          $isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        >
          {option.icon && (
            <Icon name={option.icon} color={option.value === value ? 'accent' : 'textSecondary'} />
          )}
          <Fill>
            <Text weight="medium">{option.label}</Text>
            {option.description !== undefined && (
              <Text size="caption" color="textSecondary">
                {option.description}
              </Text>
            )}
          </Fill>
          {option.value === value && <Icon name="checkmark-circle" size={24} color="accent" />}
        </OptionRow>
      ))}
    </Column>
  );
}

const OptionRow = styled(ScalePressable)<{ $isSelected: boolean }>`
  min-height: ${sizes.button}px;
  flex-direction: row;
  align-items: center;
  gap: ${spacing.md}px;
  padding: ${spacing.sm}px ${spacing.lg}px;
  border-width: 2px;
  border-radius: ${radius.control}px;
  border-color: ${({ theme, $isSelected }) =>
    $isSelected ? theme.colors.accent : theme.colors.surfaceVariant};
  background-color: ${({ theme, $isSelected }) =>
    $isSelected ? toTint(theme.colors.accent) : theme.colors.surfaceVariant};
`;
