import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../ui/Button';
import { ListRow } from '../../ui/ListRow';

const COLLAPSED_ROW_COUNT = 8;

interface ShortenedListProps {
  /** May exceed the number of `children`, of which the server sends only the first. */
  totalCount: number;
  expandLabel: string;
  children: ReactElement[];
}

export function ShortenedList({ totalCount, expandLabel, children }: ShortenedListProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsed = !isExpanded && children.length > COLLAPSED_ROW_COUNT;
  const unlistedCount = totalCount - children.length;
  return (
    <View>
      {isCollapsed ? children.slice(0, COLLAPSED_ROW_COUNT) : children}
      {isCollapsed && (
        <Button variant="text" label={expandLabel} onPress={() => setIsExpanded(true)} />
      )}
      {!isCollapsed && unlistedCount > 0 && <ListRow title={`and ${unlistedCount} more`} />}
    </View>
  );
}
