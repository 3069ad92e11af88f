import { ChooseFileStep } from './ChooseFileStep';
import { PreviewStep } from './PreviewStep';
import { ResultStep } from './ResultStep';
import { useImportFlow } from './useImportFlow';

export function ImportScreen({ route }) {
  const flow = useImportFlow();

  if (!flow.draft) return <ChooseFileStep flow={flow} initialType={route.params?.importType} />;
  if (!flow.result) return <PreviewStep flow={flow} />;
  return (
    <ResultStep
      importType={flow.draft.upload.importType}
      result={flow.result}
      onRestart={flow.restartFlow}
    />
  );
}
