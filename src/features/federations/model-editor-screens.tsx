import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type CompetitionModelDetails, type FederationSetup, useListCompetitionModelsQuery } from '@/api/generated';
import { Screen } from '@/components/screen';
import { AccessRefusal, QueryScreen } from '@/features/common/query-view';
import { ModelForm } from './model-form';
import { DEFAULT_MODEL } from './model-values';
import { SetupScreen } from './setup-screen';

interface ModelLoaderProps {
  federationId: string;
  modelId: string | undefined;
  children: (federation: FederationSetup, model: CompetitionModelDetails | undefined) => ReactNode;
}

function ModelLoader({ federationId, modelId, children }: ModelLoaderProps): ReactNode {
  const { t } = useTranslation();
  const query = useListCompetitionModelsQuery({ id: federationId });
  const title = t('federations.models.title');
  return (
    <SetupScreen federationId={federationId} title={title}>
      {(federation) => (
        <QueryScreen query={query} title={title} width="wide" skeleton="rows">
          {({ items }) =>
            children(
              federation,
              items.find(({ id }) => id === modelId),
            )
          }
        </QueryScreen>
      )}
    </SetupScreen>
  );
}

/** Starts from a copy of the model `sourceId`, or from the default values. */
export function NewModelScreen({ federationId, sourceId }: { federationId: string; sourceId?: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <ModelLoader federationId={federationId} modelId={sourceId}>
      {(federation, source) => (
        <ModelForm
          federation={federation}
          initialModel={
            source ? { ...source, name: t('federations.models.copyName', { name: source.name }) } : DEFAULT_MODEL
          }
        />
      )}
    </ModelLoader>
  );
}

export function EditModelScreen({ federationId, modelId }: { federationId: string; modelId: string }): ReactNode {
  return (
    <ModelLoader federationId={federationId} modelId={modelId}>
      {(federation, model) =>
        model ? (
          <ModelForm federation={federation} initialModel={model} storedModel={model} />
        ) : (
          <Screen>
            <AccessRefusal reason="notFound" />
          </Screen>
        )
      }
    </ModelLoader>
  );
}
