import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Gradient } from '../../components/ui/Gradient';
import { Icon } from '../../components/ui/Icon';
import { ScalePressable } from '../../components/ui/ScalePressable';
import { radius } from '../../theme/metrics';

export const ADD_BUTTON_SIZE = 56;

export function AddSaleButton({ onPress }: { onPress(): void }) {
  const { t } = useTranslation();

  return (
    <Circle aria-label={t('common.addSale')} onPress={onPress}>
      <Gradient from="addButtonStart" to="addButtonEnd" />
      <Icon name="add" size={32} color="onAddButton" />
    </Circle>
  );
}

const Circle = styled(ScalePressable)`
  position: absolute;
  top: 0;
  align-self: center;
  width: ${ADD_BUTTON_SIZE}px;
  height: ${ADD_BUTTON_SIZE}px;
  align-items: center;
  justify-content: center;
  overflow: hidden;
  border-radius: ${radius.round}px;
`;
