import {useState} from 'react';

import type {FormPhoto, PhotoSource} from '../../../models/photo';
import type {PhotoImportResult} from '../../../services/photo-service';
import {useServices} from '../../../store/hooks';
import {useFormController} from '../form-context';

interface PhotoImport {
  activeSource: PhotoSource | null;
  lastResult: PhotoImportResult | null;
  addPhotos(source: PhotoSource): Promise<void>;
}

/** Submit and Save draft are disabled during an import, because they would omit its photos. */
export function usePhotoImport(
  onChange: (photos: FormPhoto[]) => void,
): PhotoImport {
  const {forms} = useServices();
  const {getForm, markEdited, methods, runExclusively} = useFormController();
  const [activeSource, setActiveSource] = useState<PhotoSource | null>(null);
  const [lastResult, setLastResult] = useState<PhotoImportResult | null>(null);

  async function importPhotos(source: PhotoSource): Promise<void> {
    const form = getForm();
    if (form.kind !== 'record') {
      return;
    }
    markEdited();
    setActiveSource(source);
    const result = await forms
      .addPhotos(form, source)
      .finally(() => setActiveSource(null));
    setLastResult(result);
    if (result.status === 'imported') {
      onChange([...methods.getValues('photos'), ...result.photos]);
    }
  }

  return {
    activeSource,
    lastResult,
    addPhotos: source => runExclusively(() => importPhotos(source)),
  };
}
