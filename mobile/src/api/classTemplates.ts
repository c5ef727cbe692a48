import {
  keepPreviousData,
  useMutation,
  useQuery,
  useQueryClient,
  type UnusedSkipTokenOptions,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  type ClassTemplate,
  type ClassTemplateUpdateEffect,
  createClassTemplate,
  type CreateClassTemplateRequest,
  deleteClassTemplate,
  listClassTemplates,
  previewClassTemplateUpdate,
  updateClassTemplate,
  type UpdateClassTemplateRequest,
  type UpdatedClassTemplate,
} from './generated';
import { useLiveQuery } from './realtime/liveQuery';
import { invalidateSchedule } from './sessionManagement';

const classTemplateKeys = {
  all: ['classTemplates'] as const,
  list: (gymId: string) => [...classTemplateKeys.all, 'list', gymId] as const,
  preview: (templateId: string, changes: UpdateClassTemplateRequest) =>
    [...classTemplateKeys.all, 'preview', templateId, changes] as const,
};

/** Returns the templates of gymId by weekday and start time. */
export function useClassTemplates(gymId: string): UseQueryResult<ClassTemplate[]> {
  return useLiveQuery({
    queryKey: classTemplateKeys.list(gymId),
    queryFn: async () => (await listClassTemplates({ path: { id: gymId } })).data.items,
    meta: {
      isPersisted: true,
      invalidatedBy: [
        { type: 'schedule_changed', gym_id: gymId },
        { type: 'session_changed', gym_id: gymId },
      ],
    },
  });
}

export interface TemplatePreview {
  changes: UpdateClassTemplateRequest;
  effect: ClassTemplateUpdateEffect;
}

export function getTemplatePreviewQueryOptions(
  templateId: string,
  changes: UpdateClassTemplateRequest,
): UnusedSkipTokenOptions<TemplatePreview> {
  return {
    queryKey: classTemplateKeys.preview(templateId, changes),
    queryFn: async (): Promise<TemplatePreview> => {
      const { data } = await previewClassTemplateUpdate({
        path: { id: templateId },
        body: changes,
      });
      return { changes, effect: data };
    },
    staleTime: 0,
    gcTime: 0,
  };
}

/** Returns the effect of unsaved changes. The previous preview stays while the next one loads. */
export function useTemplatePreview(
  templateId: string,
  changes: UpdateClassTemplateRequest,
): UseQueryResult<TemplatePreview> {
  return useQuery({
    ...getTemplatePreviewQueryOptions(templateId, changes),
    placeholderData: keepPreviousData,
  });
}

export function useCreateClassTemplate(
  gymId: string,
): UseMutationResult<unknown, Error, CreateClassTemplateRequest> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body) => createClassTemplate({ path: { id: gymId }, body }),
    onSuccess: () => invalidateSchedule(queryClient, gymId),
  });
}

export function useUpdateClassTemplate(
  template: ClassTemplate,
): UseMutationResult<UpdatedClassTemplate, Error, UpdateClassTemplateRequest> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (body) =>
      (await updateClassTemplate({ path: { id: template.id }, body })).data,
    onSuccess: () => invalidateSchedule(queryClient, template.gym_id),
  });
}

export function useDeleteClassTemplate(
  template: ClassTemplate,
): UseMutationResult<unknown, Error, void> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => deleteClassTemplate({ path: { id: template.id } }),
    onSuccess: () => invalidateSchedule(queryClient, template.gym_id),
  });
}
