import type { PropsWithChildren } from 'react';
import { OptionList, type OptionListProps } from '../forms/OptionList';
import { Sheet } from './Sheet';

interface OptionSheetProps<Value> extends Omit<OptionListProps<Value>, 'label'> {
  title: string;
  onClose(): void;
}

/** A sheet with one choice to make. Its children appear below the options. */
export function OptionSheet<Value extends string>({
  title,
  onClose,
  children,
  ...listProps
}: PropsWithChildren<OptionSheetProps<Value>>) {
  return (
    <Sheet title={title} onClose={onClose}>
      <OptionList label={title} {...listProps} />
      {children}
    </Sheet>
  );
}
