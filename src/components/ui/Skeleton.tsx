import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Column } from '../layout/Flex';
import { FlushCard } from './Card';

/** Holds the position of each card that is loading, so that nothing jumps when data arrives. */
export function Skeleton({ cardHeights }: { cardHeights: readonly number[] }) {
  const { t } = useTranslation();

  return (
    <Column $gap="md" accessible role="progressbar" aria-label={t('common.loading')}>
      {cardHeights.map((height, index) => (
        <Placeholder key={index} $height={height} />
      ))}
    </Column>
  );
}

export const Placeholder = styled(FlushCard)<{ $height: number }>`
  height: ${({ $height }) => $height}px;
  opacity: 0.6;
`;
