CREATE VIEW operator.open_reports AS
SELECT report.id, report.created_at, report.kind, escape_formulas(report.details) AS details,
  report.order_id,
  report.reporter_id, escape_formulas(reporter.email) AS reporter_email,
  report.reported_id, escape_formulas(reported.email) AS reported_email,
  escape_formulas(reported.display_name) AS reported_name,
  count(*) OVER (PARTITION BY report.reported_id) AS open_report_count,
  reported.suspended_at AS reported_suspended_at
FROM reports AS report
JOIN users AS reporter ON reporter.id = report.reporter_id
JOIN users AS reported ON reported.id = report.reported_id
WHERE report.reviewed_at IS NULL
ORDER BY report.created_at, report.id;

-- Changes no order and no money, so it needs no worker.
CREATE FUNCTION operator.close_report(id anycompatible, note text) RETURNS text
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  target_id uuid := id::uuid;
  report reports;
BEGIN
  UPDATE reports SET reviewed_at = now()
  WHERE reports.id = target_id AND reviewed_at IS NULL
  RETURNING * INTO report;
  IF NOT FOUND THEN
    RAISE EXCEPTION 'No open report has the id %', target_id;
  END IF;

  INSERT INTO operator_decisions
    (kind, report_id, user_id, counterparty_id, note, applied_at, outcome)
  VALUES (
    'close_report', report.id, report.reported_id, report.reporter_id, require_text(note, 'note'),
    now(), 'closed'
  );
  RETURN 'closed';
END
$$;
