import type { Child } from '@bank/domain/family/child';
import type { ReactNode } from 'react';
import { useBank } from '../../state/bankHooks';
import { NotFoundScreen } from '../../ui/NotFoundScreen';
import { ChildTheme } from '../../ui/theme/ChildTheme';

interface ChildScopeProps {
  childId: string | null | undefined;
  /** The default suits a screen that a child can open. */
  notFoundMessage?: string;
  children: (child: Child) => ReactNode;
}

/** Renders a screen in the child's colours, or "Not found" if the actor cannot read that child. */
export function ChildScope({
  childId,
  notFoundMessage = 'This page is not here. Go back and try another.',
  children,
}: ChildScopeProps) {
  const bank = useBank();
  const child = childId ? bank.children.getLive(childId) : undefined;
  if (child === undefined) {
    return <NotFoundScreen message={notFoundMessage} />;
  }
  return <ChildTheme colour={child.colour}>{children(child)}</ChildTheme>;
}
