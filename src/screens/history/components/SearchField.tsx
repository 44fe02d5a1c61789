import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { ThemedTextInput } from '../../../components/forms/ThemedTextInput';
import { Row } from '../../../components/layout/Flex';
import { Icon } from '../../../components/ui/Icon';
import { IconButton } from '../../../components/ui/IconButton';
import { radius, spacing } from '../../../theme/metrics';
import { selectColor } from '../../../theme/themes';

interface SearchFieldProps {
  value: string;
  isFocused: boolean;
  onChangeText(text: string): void;
  onFocusChange(isFocused: boolean): void;
}

export function SearchField({ value, isFocused, onChangeText, onFocusChange }: SearchFieldProps) {
  const { t } = useTranslation();

  return (
    <Frame $gap="sm" $isFocused={isFocused}>
      <Icon name="search" color="textSecondary" />
      <ThemedTextInput
        aria-label={t('history.search')}
        placeholder={t('history.search')}
        value={value}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        onChangeText={onChangeText}
        onFocus={() => onFocusChange(true)}
        onBlur={() => onFocusChange(false)}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          size={20}
          color="textSecondary"
          label={t('history.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </Frame>
  );
}

const Frame = styled(Row)<{ $isFocused: boolean }>`
  padding-left: ${spacing.md}px;
  border-width: 2px;
  border-color: ${({ theme, $isFocused }) => theme.colors[$isFocused ? 'accent' : 'surface']};
  border-radius: ${radius.control}px;
  background-color: ${selectColor('surface')};
`;
