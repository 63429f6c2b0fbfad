import type { ReactNode } from 'react';

import { QueryBoundary, Screen } from '@/components';
import { DreamEditor } from '@/features/dreams/editor/DreamEditor';
import { useTranslation } from '@/i18n';
import type { RouteProps } from '@/navigation/routes';
import type { DreamRoutes } from '@/navigation/routes/dreams';
import { useDreamQuery } from '@/queries/dreams';

export function DreamEditorScreen({
  navigation,
  route: { params },
}: RouteProps<'DreamEditor'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen
      title={t(params ? 'dreams.editor.editTitle' : 'dreams.editor.newTitle')}
      tint="mirror"
      onBack={navigation.goBack}
    >
      {params ? (
        <StoredDreamEditor key={params.dreamId} {...params} onSaved={() => navigation.goBack()} />
      ) : (
        <DreamEditor onSaved={(dreamId) => navigation.replace('DreamDetail', { dreamId })} />
      )}
    </Screen>
  );
}

type StoredDreamEditorProps = NonNullable<DreamRoutes['DreamEditor']> & { onSaved: () => void };

function StoredDreamEditor({ dreamId, ...editorProps }: StoredDreamEditorProps): ReactNode {
  return (
    <QueryBoundary query={useDreamQuery(dreamId)}>
      {(dream) => <DreamEditor dream={dream} {...editorProps} />}
    </QueryBoundary>
  );
}
