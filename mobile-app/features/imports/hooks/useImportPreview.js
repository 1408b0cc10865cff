import { useEffect, useState } from 'react';

import { callOperation } from '../../../services';
import { IMPORT_CALL_OPTIONS } from '../services/importCallOptions';

const INITIAL_OPTIONS = {
  importMapping: {},
  accountChoices: {},
  categoryChoices: {},
  unmatchedRowIndexes: [],
};

/**
 * Holds an import's options and the server's preview of them. Each preview uploads the file, so
 * `updateOptions` is local, and `reload` is for changes that alter which rows are new.
 */
export function useImportPreview(file) {
  const [options, setOptions] = useState(INITIAL_OPTIONS);
  const [request, setRequest] = useState({ options });
  const [response, setResponse] = useState({});

  useEffect(() => {
    let isCurrent = true;
    callOperation('previewImport', { file, options: request.options }, IMPORT_CALL_OPTIONS).then(
      (preview) => isCurrent && setResponse({ request, preview }),
      (error) => isCurrent && setResponse(({ preview }) => ({ request, preview, error })),
    );
    return () => {
      isCurrent = false;
    };
  }, [file, request]);

  function reload(changes) {
    const nextOptions = changes ? { ...options, ...changes, unmatchedRowIndexes: [] } : options;
    setOptions(nextOptions);
    setRequest({ options: nextOptions });
  }

  const isLoading = response.request !== request;
  return {
    options,
    preview: response.preview,
    error: isLoading ? undefined : response.error,
    isLoading,
    isDirty: options !== INITIAL_OPTIONS,
    isStale: options.categoryChoices !== request.options.categoryChoices,
    reload,
    updateOptions: (changes) => setOptions({ ...options, ...changes }),
  };
}
