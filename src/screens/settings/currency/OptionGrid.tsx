import styled from 'styled-components/native';
import { FieldLabel } from '../../../components/forms/FieldLabel';
import type { OptionListProps } from '../../../components/forms/OptionList';
import { Column } from '../../../components/layout/Flex';
import { ScalePressable } from '../../../components/ui/ScalePressable';
import { Text } from '../../../components/ui/Text';
import { radius, sizes, spacing } from '../../../theme/metrics';

/** A labelled choice among short options, up to three in a row. */
export function OptionGrid<Value extends string>(props: OptionListProps<Value>) {
  return (
    <Column $gap="xs">
      <FieldLabel label={props.label} />
      <Grid role="radiogroup" aria-label={props.label}>
        {props.options.map(({ value, label }) => {
          const isSelected = value === props.value;
          return (
            <Cell
              key={value}
              role="radio"
              aria-checked={isSelected}
              $isSelected={isSelected}
              onPress={() => props.onChange(value)}
            >
              <Text weight="bold" color={isSelected ? 'onAccent' : 'text'} align="center">
                {label}
              </Text>
            </Cell>
          );
        })}
      </Grid>
    </Column>
  );
}

const Grid = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  gap: ${spacing.sm}px;
`;

const Cell = styled(ScalePressable)<{ $isSelected: boolean }>`
  flex-grow: 1;
  width: 30%;
  min-height: ${sizes.touchTarget}px;
  justify-content: center;
  border-radius: ${radius.control}px;
  background-color: ${({ theme, $isSelected }) =>
    $isSelected ? theme.colors.accent : theme.colors.surfaceVariant};
`;
