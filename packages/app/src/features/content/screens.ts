import type { Feature } from '#features';

import { isStaff } from '#features';

declare module '#state/router' {
  interface ScreenParams {
    News: { category?: string } | undefined;
    PostDetail: { postId: string };
    Analyses: { commodityId?: string; kind?: string } | undefined;
    AnalysisDetail: { analysisId: string };
    ManageNews: undefined;
    ManageAnalyses: undefined;
    PostEditor: { postId?: string } | undefined;
    NoteEditor: { analysisId?: string; commodityId?: string } | undefined;
    ForecastEditor: { analysisId?: string; commodityId?: string } | undefined;
  }
}

export const content: Feature = {
  screens: {
    News: { path: 'news', title: 'tabs.News', load: () => import('./NewsScreen') },
    PostDetail: { path: 'news/:postId', title: 'tabs.News', load: () => import('./PostScreen') },
    Analyses: { path: 'analyses', title: 'content.analyses.title', load: () => import('./AnalysesScreen') },
    AnalysisDetail: {
      path: 'analyses/:analysisId',
      title: 'content.kinds.fundamental',
      load: () => import('./AnalysisScreen'),
    },
    ManageNews: {
      path: 'staff/news',
      title: 'content.staff.news',
      allows: isStaff,
      load: async () => ({ default: (await import('./staff/ManageScreens')).ManageNewsScreen }),
    },
    ManageAnalyses: {
      path: 'staff/analyses',
      title: 'content.analyses.title',
      allows: isStaff,
      load: async () => ({ default: (await import('./staff/ManageScreens')).ManageAnalysesScreen }),
    },
    PostEditor: {
      path: 'staff/news/write',
      title: 'content.staff.newPost',
      allows: isStaff,
      load: () => import('./staff/PostEditorScreen'),
    },
    NoteEditor: {
      path: 'staff/analyses/note',
      title: 'content.staff.new.fundamental',
      allows: isStaff,
      load: () => import('./staff/NoteEditorScreen'),
    },
    ForecastEditor: {
      path: 'staff/analyses/forecast',
      title: 'content.staff.new.forecast',
      allows: isStaff,
      load: () => import('./staff/ForecastEditorScreen'),
    },
  },
};
