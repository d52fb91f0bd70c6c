import type { Task } from '@nahstelle/contract';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { DueDate, isOverdue } from '@/components/applications/DueDate';
import { Icon } from '@/components/ui/Icon';
import { Card, Row, Section } from '@/components/ui/Layout';
import { Loading } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { sizes } from '@/constants/theme';
import type { Paged } from '@/hooks/api';
import { useText } from '@/hooks/useText';
import { useIsWide, useTheme } from '@/hooks/useTheme';
import { go } from '@/navigation/go';
import { AllClear } from './AllClear';

const TILE_WIDTH = 280;

function TaskTile({ task, inStrip }: { task: Task; inStrip: boolean }): ReactNode {
  const { colors } = useTheme();
  const { applicationId } = task;
  const overdue = isOverdue(task);
  const look = overdue
    ? { borderColor: colors.danger, backgroundColor: colors.dangerTint }
    : { borderColor: colors.mark };
  return (
    <Card
      gap={4}
      testID="task"
      style={[look, inStrip ? { width: TILE_WIDTH } : { flexGrow: 1, flexBasis: TILE_WIDTH }]}
      onPress={() => applicationId && go.to('Application', { id: applicationId })}
    >
      <Row spread>
        <Text variant="cardTitle" tone={overdue ? 'danger' : 'text'} numberOfLines={3}>
          {task.title}
        </Text>
        <Icon name="chevron-forward" size={18} color={overdue ? 'danger' : 'accent'} />
      </Row>
      <Text tone="quiet" numberOfLines={1}>
        {task.companyName}
      </Text>
      <DueDate dueAt={task.dueAt} />
    </Card>
  );
}

export function TasksStrip({ tasks }: { tasks: Paged<Task> }): ReactNode {
  const { t } = useText();
  const wide = useIsWide();
  const items = tasks.data ?? [];
  const inStrip = !wide && items.length > 1;
  const tiles = items.map((task) => <TaskTile key={task.id} task={task} inStrip={inStrip} />);
  return (
    <Section title={items.length ? `${t('task.title')} (${items.length})` : t('task.title')}>
      {!tasks.data ? (
        <Loading of={tasks} cards={1} />
      ) : !items.length ? (
        <AllClear text={t('task.none')} />
      ) : !inStrip ? (
        <Row wrap gap={12} style={{ alignItems: 'stretch', rowGap: 12 }}>
          {tiles}
        </Row>
      ) : (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={{ marginHorizontal: -sizes.gutter }}
          contentContainerStyle={{ gap: 12, paddingHorizontal: sizes.gutter }}
        >
          {tiles}
        </ScrollView>
      )}
    </Section>
  );
}
