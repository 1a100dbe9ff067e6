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
    News: { path: 'news', title: 'tabs.News', load: async () => (await import('./NewsScreen')).NewsScreen },
    PostDetail: {
      path: 'news/:postId',
      title: 'tabs.News',
      load: async () => (await import('./PostScreen')).PostScreen,
    },
    Analyses: {
      path: 'analyses',
      title: 'content.analyses.title',
      load: async () => (await import('./AnalysesScreen')).AnalysesScreen,
    },
    AnalysisDetail: {
      path: 'analyses/:analysisId',
      title: 'content.kinds.fundamental',
      load: async () => (await import('./AnalysisScreen')).AnalysisScreen,
    },
    ManageNews: {
      path: 'staff/news',
      title: 'content.staff.news',
      allows: isStaff,
      load: async () => (await import('./staff/ManageScreens')).ManageNewsScreen,
    },
    ManageAnalyses: {
      path: 'staff/analyses',
      title: 'content.analyses.title',
      allows: isStaff,
      load: async () => (await import('./staff/ManageScreens')).ManageAnalysesScreen,
    },
    PostEditor: {
      path: 'staff/news/write',
      title: 'content.staff.newPost',
      allows: isStaff,
      load: async () => (await import('./staff/PostEditorScreen')).PostEditorScreen,
    },
    NoteEditor: {
      path: 'staff/analyses/note',
      title: 'content.staff.new.fundamental',
      allows: isStaff,
      load: async () => (await import('./staff/NoteEditorScreen')).NoteEditorScreen,
    },
    ForecastEditor: {
      path: 'staff/analyses/forecast',
      title: 'content.staff.new.forecast',
      allows: isStaff,
      load: async () => (await import('./staff/ForecastEditorScreen')).ForecastEditorScreen,
    },
  },
};
