import { Fill, Row } from '../../../components/layout/Flex';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';

export function SheetNotice({ message }: { message: string }) {
  return (
    <Row $gap="sm">
      <Icon name="information-circle-outline" size={18} color="textSecondary" />
      <Fill>
        <Text size="caption" color="textSecondary">
          {message}
        </Text>
      </Fill>
    </Row>
  );
}
