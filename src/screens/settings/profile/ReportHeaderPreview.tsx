import mapValues from 'lodash/mapValues';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import styled, { ThemeProvider } from 'styled-components/native';
import { Fill, Row } from '../../../components/layout/Flex';
import { Card } from '../../../components/ui/Card';
import { LogoImage } from '../../../components/ui/LogoImage';
import { Text } from '../../../components/ui/Text';
import { getBusinessName, listContactLines } from '../../../domain/profile';
import { normalizeName } from '../../../domain/text';
import type { ProfileDraft } from '../../../services/saveProfile';
import type { ColorName } from '../../../theme/colors';
import { radius, spacing } from '../../../theme/metrics';
import { selectColor, themes } from '../../../theme/themes';

const LOGO_SIZE = 56;
/** Four lines of text, so that the fields below do not move while the owner types. */
const HEADER_HEIGHT = 70;

/** The top of a report page with the form's current values. Paper is light in both themes. */
export function ReportHeaderPreview({ control }: { control: Control<ProfileDraft> }) {
  const { t } = useTranslation();
  const {
    logoBase64,
    company = '',
    ownerName = '',
    email = '',
    contactLine = '',
  } = useWatch({ control });
  const profile = mapValues({ company, ownerName, email, contactLine }, normalizeName);
  const title = getBusinessName(profile);
  const detailLines = listContactLines(profile);
  const isEmpty = !logoBase64 && title === '' && detailLines.length === 0;

  return (
    <ThemeProvider theme={themes.light}>
      <Page accessible>
        <Header $gap="md">
          {logoBase64 ? <LogoImage logoBase64={logoBase64} size={LOGO_SIZE} /> : null}
          <Fill>
            {title !== '' && (
              <Text weight="bold" numberOfLines={1}>
                {title}
              </Text>
            )}
            {detailLines.map((line, index) => (
              <Text key={index} size="micro" color="textSecondary" numberOfLines={1}>
                {line}
              </Text>
            ))}
            {isEmpty && (
              <Text size="label" color="textSecondary">
                {t('settings.profile.emptyPreview')}
              </Text>
            )}
          </Fill>
          <TitlePlaceholder>
            <LinePlaceholder $color="accent" $width={44} />
            <LinePlaceholder $color="divider" $width={28} />
            <LinePlaceholder $color="divider" $width={36} />
          </TitlePlaceholder>
        </Header>
        <Rule />
        <Row $gap="sm">
          <FigurePlaceholder />
          <FigurePlaceholder />
          <FigurePlaceholder />
          <FigurePlaceholder />
        </Row>
      </Page>
    </ThemeProvider>
  );
}

const Page = styled(Card)`
  gap: ${spacing.sm}px;
  padding: ${spacing.md}px ${spacing.lg}px;
`;

const Header = styled(Row)`
  min-height: ${HEADER_HEIGHT}px;
`;

const TitlePlaceholder = styled.View`
  align-items: flex-end;
  gap: ${spacing.sm}px;
`;

const LinePlaceholder = styled.View<{ $color: ColorName; $width: number }>`
  width: ${({ $width }) => $width}px;
  height: ${spacing.xs}px;
  border-radius: ${radius.round}px;
  background-color: ${({ theme, $color }) => theme.colors[$color]};
`;

const Rule = styled.View`
  height: ${spacing.xxs}px;
  background-color: ${selectColor('accent')};
`;

const FigurePlaceholder = styled.View`
  flex: 1;
  height: ${spacing.xxl}px;
  border-radius: ${radius.small}px;
  background-color: ${selectColor('background')};
`;
