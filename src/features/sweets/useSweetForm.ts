import { yupResolver } from '@hookform/resolvers/yup';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { deleteUnusedPhotos } from '@/db/photoCleanup';
import { useCloseRoute } from '@/hooks/useCloseRoute';
import { useDatabase } from '@/hooks/useDatabase';
import { useDecimalSeparator } from '@/hooks/useDecimalSeparator';
import { type FormDraft, useFormDraft } from '@/hooks/useFormDraft';
import { useServices } from '@/hooks/useServices';
import { cleanName } from '@/lib/text';
import type { Sweet } from '@/lib/types';

import { createSweetFormSchema } from './model/formSchema';
import type { SweetFormValues } from './model/formValues';
import type { InitialSweetForm } from './model/loadSweetForm';

export interface SweetFormController {
  form: UseFormReturn<SweetFormValues>;
  draft: FormDraft;
  /** Closes the route and deletes the photos that the form replaced, removed or did not save. */
  closeForm: () => void;
}

/** Holds the values, validation and draft of the sweet form. */
export function useSweetForm(
  { values: initialValues, storedSweet, draftStatus }: InitialSweetForm,
  otherSweets: Sweet[]
): SweetFormController {
  const { t } = useTranslation();
  const { files } = useServices();
  const database = useDatabase();
  const separator = useDecimalSeparator();
  const closeRoute = useCloseRoute();

  const form = useForm<SweetFormValues>({
    defaultValues: initialValues,
    resolver: yupResolver(createSweetFormSchema(t, separator, otherSweets)),
    mode: 'onChange',
  });

  const draft = useFormDraft(form, {
    kind: 'sweet',
    recordId: initialValues.sweetId,
    recordUpdatedAt: storedSweet?.updatedAt ?? null,
    isRestored: draftStatus === 'restored',
    describeValues: ({ name, photoUri }) => ({ title: cleanName(name), photoUri }),
  });

  function closeForm(): void {
    closeRoute();
    void deleteUnusedPhotos(database, files);
  }

  return { form, draft, closeForm };
}
