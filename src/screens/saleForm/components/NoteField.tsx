import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import styled from 'styled-components/native';
import { FormTextField } from '../../../components/forms/FormTextField';
import { Icon } from '../../../components/ui/Icon';
import { ListRow } from '../../../components/ui/ListRow';
import { Text } from '../../../components/ui/Text';
import { MAX_NOTE_LENGTH } from '../../../domain/sale';
import { countCodePoints, normalizeMultilineText } from '../../../domain/text';
import { spacing } from '../../../theme/metrics';
import type { SaleForm } from '../saleFormSchema';

export function NoteField({ form }: { form: SaleForm }) {
  const { t } = useTranslation();
  const note = useWatch({ control: form.control, name: 'note' });
  const [isExpanded, setIsExpanded] = useState(note !== '');

  if (!isExpanded) {
    return (
      <ListRow
        title={t('saleForm.addNote')}
        leading={<Icon name="create-outline" color="accent" />}
        trailing={<Icon name="chevron-down" size={18} color="textSecondary" />}
        onPress={() => setIsExpanded(true)}
      />
    );
  }

  const noteLength = countCodePoints(normalizeMultilineText(note));
  return (
    <Container>
      <FormTextField
        control={form.control}
        name="note"
        label={t('saleForm.note')}
        autoFocus={note === ''}
        multiline
        style={styles.input}
      />
      <Text
        size="micro"
        color={noteLength > MAX_NOTE_LENGTH ? 'danger' : 'textSecondary'}
        align="right"
      >
        {noteLength} / {MAX_NOTE_LENGTH}
      </Text>
    </Container>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: 88,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    verticalAlign: 'top',
  },
});

const Container = styled.View`
  gap: ${spacing.xs}px;
  padding: ${spacing.md}px ${spacing.lg}px ${spacing.sm}px;
`;
