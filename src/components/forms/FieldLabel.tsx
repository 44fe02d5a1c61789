import { Text } from '../ui/Text';

export function FieldLabel({ label }: { label: string }) {
  return (
    <Text size="label" weight="medium" color="textSecondary" numberOfLines={1}>
      {label}
    </Text>
  );
}
