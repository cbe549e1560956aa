import { memo, type ReactNode } from 'react';

import type { MarkdownNode } from '../../markdown';

const GROUP_SIZE = 32;

type RenderNode = (node: MarkdownNode, previousNode: MarkdownNode | undefined) => ReactNode;

interface NodeListProps {
  nodes: readonly MarkdownNode[];
  /** A new identity re-renders every node. */
  renderNode: RenderNode;
}

interface NodeGroupProps extends NodeListProps {
  previousNode: MarkdownNode | undefined;
}

interface NodeItemProps extends Omit<NodeGroupProps, 'nodes'> {
  node: MarkdownNode;
}

/**
 * Renders only the nodes whose identity changed. Nodes are memoized in groups as well, so that React
 * does not visit every finished block of a long reply for each delta.
 */
export function NodeList({ nodes, renderNode }: NodeListProps) {
  return Array.from({ length: Math.ceil(nodes.length / GROUP_SIZE) }, (_, groupIndex) => {
    const startIndex = groupIndex * GROUP_SIZE;
    return (
      <NodeGroup
        key={groupIndex}
        nodes={nodes.slice(startIndex, startIndex + GROUP_SIZE)}
        previousNode={nodes[startIndex - 1]}
        renderNode={renderNode}
      />
    );
  });
}

const NodeGroup = memo(function NodeGroup({ nodes, previousNode, renderNode }: NodeGroupProps) {
  return nodes.map((node, index) => (
    <NodeItem
      key={node.key}
      node={node}
      previousNode={nodes[index - 1] ?? previousNode}
      renderNode={renderNode}
    />
  ));
}, areGroupPropsEqual);

const NodeItem = memo(function NodeItem({ node, previousNode, renderNode }: NodeItemProps) {
  return renderNode(node, previousNode);
});

function areGroupPropsEqual(previous: NodeGroupProps, next: NodeGroupProps): boolean {
  return (
    previous.renderNode === next.renderNode &&
    previous.previousNode === next.previousNode &&
    previous.nodes.length === next.nodes.length &&
    previous.nodes.every((node, index) => node === next.nodes[index])
  );
}
