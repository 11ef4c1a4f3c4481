import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

registerDynamicLanguage({ swift });

/** tree-sitter recovers from a syntax error with an ERROR node, or with an empty node for a missing token. */
function collectErrorNodes(node: SgNode): SgNode[] {
  const { start, end } = node.range();
  if (node.kind() === 'ERROR' || start.index === end.index) return [node];
  return node.children().flatMap(collectErrorNodes);
}

/** Returns the one-based line of each syntax error. */
export function findSwiftErrorLines(source: string): number[] {
  const errorNodes = collectErrorNodes(parse('swift', source).root());
  return errorNodes.map((node) => node.range().start.line + 1);
}
