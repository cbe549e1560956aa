import Clipboard from 'lucide-react-native/icons/clipboard';
import FileText from 'lucide-react-native/icons/file-text';

import type { IconComponent } from '../../components';
import type { KnowledgeDocument } from '../../core';

export function getDocumentIcon(document: KnowledgeDocument): IconComponent {
  return document.isPasted ? Clipboard : FileText;
}
