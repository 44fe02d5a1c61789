import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Row } from '../../../components/layout/Flex';
import { Button } from '../../../components/ui/Button';

/** Fits the French label beside the spinner. */
const MIN_PRIMARY_WIDTH = 142;

interface SaveButtonsProps {
  isSaving: boolean;
  isAddAnotherDisabled: boolean;
  onSave(): void;
  /** Without it, only Save is shown. */
  onSaveAndAddAnother?(): void;
}

/** Side by side, so that both fit above the keyboard on a short phone. */
export function SaveButtons({
  isSaving,
  isAddAnotherDisabled,
  onSave,
  onSaveAndAddAnother,
}: SaveButtonsProps) {
  const { t } = useTranslation();

  return (
    <Row $gap="sm">
      {onSaveAndAddAnother && (
        <SecondaryArea>
          <Button
            variant="surface"
            label={t('saleForm.saveAndAddAnother')}
            isDisabled={isAddAnotherDisabled}
            onPress={onSaveAndAddAnother}
          />
        </SecondaryArea>
      )}
      <PrimaryArea>
        <Button label={t('common.save')} isBusy={isSaving} onPress={onSave} />
      </PrimaryArea>
    </Row>
  );
}

const SecondaryArea = styled.View`
  flex-shrink: 1;
`;

const PrimaryArea = styled.View`
  flex-grow: 1;
  min-width: ${MIN_PRIMARY_WIDTH}px;
`;
