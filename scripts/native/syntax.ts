import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import {parse, registerDynamicLanguage, type SgNode} from '@ast-grep/napi';
import {readText} from './files';

type Language = 'kotlin' | 'swift';

registerDynamicLanguage({kotlin, swift});

export function parseSource(language: Language, path: string): SgNode {
  return parse(language, readText(path)).root();
}

function findInvalidNodes(node: SgNode): SgNode[] {
  // The parser represents a missing token, such as a brace, as an empty leaf.
  const isMissingToken = node.isLeaf() && node.text() === '';
  return node.kind() === 'ERROR' || isMissingToken
    ? [node]
    : node.children().flatMap(findInvalidNodes);
}

export function findSyntaxErrors(language: Language, path: string): string[] {
  return findInvalidNodes(parseSource(language, path)).map(
    node => `${path}:${node.range().start.line + 1}: syntax error`,
  );
}
