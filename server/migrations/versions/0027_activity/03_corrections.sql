-- Each describe_ function returns the event columns that identify a record.

CREATE FUNCTION describe_sale(sale transactions) RETURNS jsonb STABLE
RETURN jsonb_build_object(
    'business_id', sale.business_id, 'branch_id', sale.branch_id, 'shift_id', sale.shift_id,
    'record_type', 'sale', 'record_id', sale.id, 'record_name', sale.receipt_no,
    'amount', sale.total
);

CREATE FUNCTION describe_movement(movement cash_movements) RETURNS jsonb STABLE
RETURN jsonb_build_object(
    'business_id', movement.business_id, 'branch_id', movement.branch_id,
    'shift_id', movement.shift_id, 'record_type', 'cash_movement', 'record_id', movement.id,
    'record_name', movement.category, 'amount', movement.amount
);

CREATE FUNCTION describe_review(review reviews) RETURNS jsonb STABLE
RETURN jsonb_build_object(
    'business_id', review.business_id, 'branch_id', review.branch_id, 'record_type', 'review',
    'record_id', review.id, 'record_name', review.entry_type, 'amount', NULLIF(review.amount, 0)
);

CREATE FUNCTION log_sale_void() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path FROM CURRENT AS $$
BEGIN
    PERFORM append_activity(describe_sale(NEW) || jsonb_build_object(
        'type', 'void', 'staff_id', NEW.voided_by_id, 'reason', NEW.void_reason,
        'changes', jsonb_build_array(build_change('status', OLD.status, NEW.status))
    ));
    RETURN NULL;
END
$$;
CREATE TRIGGER log_changes AFTER UPDATE ON transactions FOR EACH ROW
WHEN (OLD.status <> NEW.status) EXECUTE FUNCTION log_sale_void();

CREATE FUNCTION log_movement_void() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path FROM CURRENT AS $$
BEGIN
    PERFORM append_activity(describe_movement(NEW) || jsonb_build_object(
        'type', 'void', 'staff_id', NEW.voided_by_id, 'reason', NEW.void_reason,
        'changes', jsonb_build_array(build_change('status', 'paid', 'void'))
    ));
    RETURN NULL;
END
$$;
CREATE TRIGGER log_void AFTER UPDATE ON cash_movements FOR EACH ROW
WHEN (OLD.voided_at IS NULL AND NEW.voided_at IS NOT NULL) EXECUTE FUNCTION log_movement_void();

CREATE FUNCTION log_sale_correction() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path FROM CURRENT AS $$
BEGIN
    PERFORM append_activity(describe_sale(sale) || jsonb_build_object(
        'type', 'correction', 'staff_id', NEW.created_by_id, 'reason', NEW.reason,
        'changes', NEW.changes
    ))
    FROM transactions AS sale WHERE (business_id, id) = (NEW.business_id, NEW.transaction_id);
    RETURN NULL;
END
$$;
CREATE TRIGGER log_changes AFTER INSERT ON sale_corrections FOR EACH ROW
EXECUTE FUNCTION log_sale_correction();

CREATE FUNCTION log_refund() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path FROM CURRENT AS $$
BEGIN
    PERFORM append_activity(describe_sale(sale) || CASE TG_OP
        WHEN 'INSERT' THEN jsonb_build_object(
            'type', 'refund', 'amount', NEW.amount, 'reason', NEW.reason,
            'changes', jsonb_build_array(build_change('refund_amount', 0, NEW.amount))
        )
        ELSE jsonb_build_object(
            'type', 'void', 'amount', NEW.amount, 'reason', NEW.void_reason,
            'changes', jsonb_build_array(build_change('refund_amount', NEW.amount, 0))
        )
    END)
    FROM transactions AS sale WHERE (business_id, id) = (NEW.business_id, NEW.transaction_id);
    RETURN NULL;
END
$$;
CREATE TRIGGER log_changes AFTER INSERT ON refunds FOR EACH ROW EXECUTE FUNCTION log_refund();
CREATE TRIGGER log_void AFTER UPDATE ON refunds FOR EACH ROW
WHEN (OLD.status <> 'void' AND NEW.status = 'void') EXECUTE FUNCTION log_refund();

CREATE FUNCTION log_review_decision() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path FROM CURRENT AS $$
BEGIN
    PERFORM append_activity(describe_review(NEW) || jsonb_build_object(
        'type', 'review_decision', 'staff_id', NEW.resolved_by_id, 'reason', NEW.resolution_reason,
        'changes', jsonb_build_array(build_change('status', 'pending', NEW.status))
    ));
    RETURN NULL;
END
$$;
CREATE TRIGGER log_changes AFTER UPDATE ON reviews FOR EACH ROW
WHEN (OLD.resolved_by_id IS NULL AND NEW.resolved_by_id IS NOT NULL)
EXECUTE FUNCTION log_review_decision();

CREATE FUNCTION log_stock_count() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path FROM CURRENT AS $$
BEGIN
    PERFORM append_activity(jsonb_build_object(
        'business_id', NEW.business_id, 'type', 'stock_count', 'branch_id', NEW.branch_id,
        'staff_id', NEW.staff_id, 'record_type', 'stock', 'record_id', NEW.service_id,
        'record_name', find_record_name(NEW.business_id, NEW.service_id), 'reason', NEW.note,
        'changes', jsonb_build_array(
            build_change('quantity', NEW.counted_quantity - NEW.delta, NEW.counted_quantity)
        )
    ));
    RETURN NULL;
END
$$;
CREATE TRIGGER log_changes AFTER INSERT ON stock_movements FOR EACH ROW
WHEN (NEW.reason = 'count') EXECUTE FUNCTION log_stock_count();

CREATE FUNCTION log_attendance_change(
    work_day attendance, old_clock_in timestamptz, old_clock_out timestamptz, reason text
) RETURNS activity_events
RETURN append_activity(jsonb_build_object(
    'business_id', work_day.business_id, 'type', 'correction', 'branch_id', work_day.branch_id,
    'record_type', 'attendance', 'record_id', work_day.id,
    'record_name', find_record_name(work_day.business_id, work_day.staff_id), 'reason', reason,
    'changes', jsonb_build_array(
        build_change('clock_in', old_clock_in, work_day.clock_in),
        build_change('clock_out', old_clock_out, work_day.clock_out)
    )
));

CREATE FUNCTION log_attendance_correction() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path FROM CURRENT AS $$
BEGIN
    PERFORM log_attendance_change(
        attendance, NEW.previous_clock_in, NEW.previous_clock_out, NEW.reason
    )
    FROM attendance WHERE (business_id, id) = (NEW.business_id, NEW.attendance_id);
    RETURN NULL;
END
$$;
CREATE TRIGGER log_changes AFTER INSERT ON attendance_corrections FOR EACH ROW
EXECUTE FUNCTION log_attendance_correction();

CREATE FUNCTION log_added_day() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path FROM CURRENT AS $$
BEGIN
    PERFORM log_attendance_change(NEW, NULL, NULL, NEW.reason);
    RETURN NULL;
END
$$;
CREATE TRIGGER log_changes AFTER INSERT ON attendance FOR EACH ROW
WHEN (NEW.added_by_id IS NOT NULL) EXECUTE FUNCTION log_added_day();
