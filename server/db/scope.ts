import {
  AliasNode,
  AndNode,
  BinaryOperationNode,
  ColumnNode,
  IdentifierNode,
  JoinNode,
  OnNode,
  OperationNodeTransformer,
  OperatorNode,
  ParensNode,
  PrimitiveValueListNode,
  ReferenceNode,
  TableNode,
  ValueListNode,
  ValueNode,
  ValuesNode,
  WhereNode,
  type DeleteQueryNode,
  type InsertQueryNode,
  type KyselyPlugin,
  type OperationNode,
  type QueryId,
  type SelectQueryNode,
  type UpdateQueryNode,
} from "kysely";

const ACADEMY = ColumnNode.create("academyId");
const both = (a: OperationNode, b: OperationNode): OperationNode =>
  AndNode.create(a, ParensNode.create(b));

/** Narrows every table that a query reads, joins or writes to one academy's rows. */
class AcademyFence extends OperationNodeTransformer {
  private readonly derived = new Set<string>();

  constructor(private readonly academy: ValueNode) {
    super();
  }

  private ownRows(source: OperationNode): OperationNode[] {
    const table = AliasNode.is(source) ? source.node : source;
    if (!TableNode.is(table) || this.derived.has(table.table.identifier.name)) return [];
    const alias =
      AliasNode.is(source) && IdentifierNode.is(source.alias) ? source.alias.name : null;
    const column = ReferenceNode.create(ACADEMY, alias ? TableNode.create(alias) : table);
    return [BinaryOperationNode.create(column, OperatorNode.create("="), this.academy)];
  }

  private fenced<N extends { where?: WhereNode }>(
    node: N,
    sources: readonly (OperationNode | undefined)[],
  ): N {
    const conditions = sources.flatMap((source) => (source ? this.ownRows(source) : []));
    if (node.where) conditions.push(node.where.where);
    return conditions.length ? { ...node, where: WhereNode.create(conditions.reduce(both)) } : node;
  }

  protected override transformSelectQuery(node: SelectQueryNode, id?: QueryId): SelectQueryNode {
    for (const { name } of node.with?.expressions ?? [])
      this.derived.add(name.table.table.identifier.name);
    const query = super.transformSelectQuery(node, id);
    // A cross join has no `on` of its own to carry the condition.
    const crossed = (query.joins ?? []).filter((join) => !join.on).map((join) => join.table);
    return this.fenced(query, [...(query.from?.froms ?? []), ...crossed]);
  }

  protected override transformJoin(node: JoinNode, id?: QueryId): JoinNode {
    const join = super.transformJoin(node, id);
    return join.on
      ? { ...join, on: OnNode.create([...this.ownRows(join.table), join.on.on].reduce(both)) }
      : join;
  }

  protected override transformUpdateQuery(node: UpdateQueryNode, id?: QueryId): UpdateQueryNode {
    return this.fenced(super.transformUpdateQuery(node, id), [
      node.table,
      ...(node.from?.froms ?? []),
    ]);
  }

  protected override transformDeleteQuery(node: DeleteQueryNode, id?: QueryId): DeleteQueryNode {
    return this.fenced(super.transformDeleteQuery(node, id), [
      ...node.from.froms,
      ...(node.using?.tables ?? []),
    ]);
  }

  protected override transformInsertQuery(node: InsertQueryNode, id?: QueryId): InsertQueryNode {
    const query = super.transformInsertQuery(node, id);
    if (!query.values || !ValuesNode.is(query.values)) return query;
    const columns = query.columns ?? [];
    const given = columns.findIndex(({ column }) => column.name === ACADEMY.column.name);
    const stamped = <T>(cells: readonly T[], academy: T): T[] => [
      academy,
      ...cells.filter((_, n) => n !== given),
    ];
    const rows = query.values.values.map((row) =>
      PrimitiveValueListNode.is(row)
        ? PrimitiveValueListNode.create(stamped(row.values, this.academy.value))
        : ValueListNode.create(stamped<OperationNode>(row.values, this.academy)),
    );
    return { ...query, columns: stamped(columns, ACADEMY), values: ValuesNode.create(rows) };
  }
}

export const academyScope = (academyId: unknown): KyselyPlugin => ({
  transformQuery: ({ node, queryId }) =>
    new AcademyFence(ValueNode.create(academyId)).transformNode(node, queryId),
  transformResult: async ({ result }) => result,
});
