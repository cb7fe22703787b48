-- Every event and message of an order. Filter it by order_id.
CREATE VIEW operator.order_history AS
SELECT order_id, created_at, kind, actor_role, actor_id, count, escape_formulas(text) AS text
FROM (
  SELECT order_id, created_at, id AS event_id, kind, actor_role, actor_id, count, reason AS text
  FROM order_events
  UNION ALL
  SELECT order_id, messages.created_at, NULL, 'message',
    CASE sender_id WHEN orders.recycler_id THEN 'recycler' ELSE 'collector' END,
    sender_id, NULL, coalesce(messages.text, messages.phrase)
  FROM messages JOIN orders ON orders.id = messages.order_id
) AS entries
ORDER BY order_id, created_at, event_id;

CREATE VIEW operator.open_disputes AS
SELECT orders.id, dispute.created_at AS disputed_at,
  orders.declared_count,
  orders.actual_count AS collector_count,
  orders.confirmed_count AS recycler_count,
  convert_to_ron(orders.declared_count * 25) AS reserved_ron,
  escape_formulas(dispute.reason) AS reason,
  escape_formulas(orders.area_text) AS area,
  (
    SELECT string_agg(
      concat_ws(' ',
        to_char(created_at AT TIME ZONE 'Europe/Bucharest', 'YYYY-MM-DD HH24:MI'),
        actor_role, kind, count, text
      ),
      E'\n'
    )
    FROM operator.order_history WHERE order_id = orders.id
  ) AS history,
  orders.recycler_id,
  escape_formulas(recycler.display_name) AS recycler_name,
  escape_formulas(recycler.email) AS recycler_email,
  escape_formulas(orders.door_details ->> 'phone') AS recycler_phone,
  orders.collector_id,
  escape_formulas(collector.display_name) AS collector_name,
  escape_formulas(collector.email) AS collector_email
FROM orders
JOIN users AS recycler ON recycler.id = orders.recycler_id
JOIN users AS collector ON collector.id = orders.collector_id
LEFT JOIN LATERAL (
  SELECT created_at, reason FROM order_events
  WHERE order_id = orders.id AND kind = 'disputed' LIMIT 1
) AS dispute ON true
WHERE orders.status = 'disputed'
  AND NOT EXISTS (SELECT FROM operator_decisions WHERE order_id = orders.id AND applied_at IS NULL)
ORDER BY dispute.created_at, orders.id;

-- With 0 bottles the order is cancelled and the hold is freed.
CREATE FUNCTION operator.resolve_dispute(order_id anycompatible, bottles integer, note text)
RETURNS text
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  disputed_order orders;
  decision operator_decisions;
BEGIN
  SELECT * INTO disputed_order FROM orders WHERE id = order_id::uuid FOR NO KEY UPDATE;
  IF NOT FOUND THEN
    RAISE EXCEPTION 'No order has the id %', order_id;
  END IF;

  SELECT * INTO decision FROM operator_decisions
  WHERE operator_decisions.order_id = disputed_order.id;
  IF FOUND THEN
    RAISE EXCEPTION 'Order % was already resolved by %', order_id, decision.decided_by;
  END IF;
  IF disputed_order.status <> 'disputed' THEN
    RAISE EXCEPTION 'Order % is %, not disputed', order_id, disputed_order.status;
  END IF;
  IF bottles IS NULL OR bottles NOT BETWEEN 0 AND disputed_order.declared_count THEN
    RAISE EXCEPTION 'bottles must be from 0 to %, but got %', disputed_order.declared_count, bottles;
  END IF;

  INSERT INTO operator_decisions (kind, order_id, user_id, counterparty_id, bottle_count, note)
  VALUES (
    'resolve_dispute', disputed_order.id, disputed_order.recycler_id, disputed_order.collector_id,
    bottles, require_text(note, 'note')
  );
  RETURN format('resolved with %s of %s bottles', bottles, disputed_order.declared_count);
END
$$;
