import {
  createImportMutation,
  type ImportOptions,
  type ImportPreview,
  type ImportSummary,
  previewImportMutation,
} from "@remontada/api-client";
import type { AxiosProgressEvent } from "axios";
import { useState } from "react";

import { type ApiFailure, parseApiError } from "../../api/api-error";
import { useApiMutation } from "../../api/use-api-mutation";
import { type PickedFile, useGateways } from "../../gateways";
import { PREVIEW_ROW_LIMIT } from "./import-options";

/** Covers a 2 MB upload on a slow mobile connection. */
export const IMPORT_TIMEOUT_MS = 120_000;

export interface ImportDraft {
  file: PickedFile;
  options: ImportOptions;
  /** Null until the file's first preview arrives. It lags behind `options` while previewing. */
  preview: ImportPreview | null;
}

/** What each part of the review reads and edits. */
export interface ImportEditorProps {
  preview: ImportPreview;
  options: ImportOptions;
  isPreviewing: boolean;
  /** Why the last edit has no preview. */
  failureMessage: string | undefined;
  onChange: (options: ImportOptions) => void;
}

export interface ImportFlow {
  draft: ImportDraft | null;
  /** Set once the draft is stored. */
  summary: ImportSummary | undefined;
  previewFailure: ApiFailure | null;
  isPreviewing: boolean;
  isSaving: boolean;
  /** How much of the current request's body has been sent, from 0 to 1. */
  uploadFraction: number;
  pickFile: () => void;
  changeOptions: (options: ImportOptions) => void;
  saveDraft: () => void;
  discardDraft: () => void;
}

/** The server keeps nothing between requests, so each one sends the file and all edits so far. */
export function useImportFlow(leagueId: string): ImportFlow {
  const { spreadsheetPicker } = useGateways();
  const [draft, setDraft] = useState<ImportDraft | null>(null);
  const [uploadFraction, setUploadFraction] = useState(0);
  const transferOptions = {
    timeout: IMPORT_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }: AxiosProgressEvent) => setUploadFraction(progress),
  };
  const previewMutation = useApiMutation(previewImportMutation(transferOptions), {
    showsErrorToast: false,
  });
  const saveMutation = useApiMutation(createImportMutation(transferOptions), {
    getEvent: () => ({ type: "history.changed" }),
  });
  const pickMutation = useApiMutation<PickedFile | null, Error, void>(
    { mutationFn: () => spreadsheetPicker.pickSpreadsheet() },
    {
      onSuccess: (file) =>
        file && requestPreview({ file, options: { rowLimit: PREVIEW_ROW_LIMIT }, preview: null }),
    },
  );

  function requestPreview(newDraft: ImportDraft): void {
    setDraft(newDraft);
    setUploadFraction(0);
    previewMutation.mutate(
      { path: { leagueId }, body: { file: newDraft.file.uploadPart, options: newDraft.options } },
      // Only the latest call's callback runs, so a slower, earlier response is ignored.
      { onSuccess: (preview) => setDraft({ ...newDraft, preview }) },
    );
  }

  function saveDraft(): void {
    if (draft !== null) {
      setUploadFraction(0);
      saveMutation.mutate({
        path: { leagueId },
        body: { file: draft.file.uploadPart, options: draft.options },
      });
    }
  }

  function discardDraft(): void {
    previewMutation.reset();
    saveMutation.reset();
    setDraft(null);
  }

  return {
    draft,
    summary: saveMutation.data,
    previewFailure: previewMutation.isError ? parseApiError(previewMutation.error) : null,
    isPreviewing: previewMutation.isPending,
    isSaving: saveMutation.isPending,
    uploadFraction,
    pickFile: () => pickMutation.mutate(),
    changeOptions: (options) => draft && requestPreview({ ...draft, options }),
    saveDraft,
    discardDraft,
  };
}
