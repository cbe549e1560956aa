import MarkdownIt from 'markdown-it';
import cjkFriendlyPlugin from 'markdown-it-cjk-friendly';

import { blockMathPlugin } from './plugins/blockMath';
import { citationsPlugin } from './plugins/citations';
import { closingDelimitersPlugin } from './plugins/closingDelimiters';
import { horizontalRulesPlugin } from './plugins/horizontalRules';
import { inlineMathPlugin } from './plugins/inlineMath';
import { lineBreakTagsPlugin } from './plugins/lineBreakTags';
import { literalDelimitersPlugin } from './plugins/literalDelimiters';
import { nestedFencesPlugin } from './plugins/nestedFences';
import { tablePipesPlugin } from './plugins/tablePipes';
import { taskListsPlugin } from './plugins/taskLists';
import { unfinishedSyntaxPlugin } from './plugins/unfinishedSyntax';

export const markdownIt = new MarkdownIt({ html: false, typographer: false, linkify: true })
  .use(cjkFriendlyPlugin)
  .use(blockMathPlugin)
  .use(inlineMathPlugin)
  .use(citationsPlugin)
  .use(lineBreakTagsPlugin)
  .use(literalDelimitersPlugin)
  .use(closingDelimitersPlugin)
  .use(horizontalRulesPlugin)
  .use(nestedFencesPlugin)
  .use(tablePipesPlugin)
  .use(taskListsPlugin)
  .use(unfinishedSyntaxPlugin);

// Any other scheme could start a call, open another app or run a script.
markdownIt.validateLink = url => /^(?:https?:\/\/|mailto:)\S/i.test(url);
