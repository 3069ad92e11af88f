-- Raises or resolves the flag of one type on one record. column_values describes its event.
-- A flag stays as it is, dismissed or not, while its cause and amount do.
CREATE FUNCTION set_flag(is_raised boolean, column_values jsonb, delay interval = '0')
RETURNS void LANGUAGE plpgsql SET search_path FROM CURRENT AS $$
DECLARE
    event activity_events := jsonb_populate_record(NULL::activity_events, column_values);
    flagged_event activity_events;
BEGIN
    SELECT * INTO flagged_event FROM activity_events
    WHERE business_id = event.business_id AND id = (
        SELECT id FROM activity_flags
        WHERE (business_id, record_id, type) = (event.business_id, event.record_id, event.type)
            AND status <> 'resolved'
    );
    IF FOUND THEN
        IF is_raised AND flagged_event.amount IS NOT DISTINCT FROM event.amount THEN
            RETURN;
        END IF;
        UPDATE activity_flags SET status = 'resolved'
        WHERE (business_id, id) = (event.business_id, flagged_event.id);
    END IF;

    IF is_raised THEN
        INSERT INTO activity_flags (
            business_id, id, type, record_id, staff_id, branch_id, business_date, created_at,
            status, due_at
        )
        SELECT
            business_id, id, type, record_id, staff_id, branch_id, business_date, created_at,
            'open', created_at + delay
        FROM append_activity(column_values);
    END IF;
END
$$;
REVOKE ALL ON FUNCTION set_flag FROM PUBLIC;

CREATE FUNCTION flag_ticket() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path FROM CURRENT AS $$
DECLARE
    is_finished_by_barber boolean := EXISTS (
        SELECT FROM staff
        WHERE (business_id, id, role) = (NEW.business_id, get_caller_id(), 'barber')
    );
BEGIN
    PERFORM set_flag(
        -- A sale from another device can arrive before its ticket.
        NEW.transaction_id IS NULL AND NOT EXISTS (
            SELECT FROM transactions
            WHERE (business_id, branch_id) = (NEW.business_id, NEW.branch_id)
                AND business_date >= NEW.business_date
                AND queue_ticket_ids <> '{}'
                AND queue_ticket_ids @> ARRAY[NEW.id]
        ),
        jsonb_build_object(
            'business_id', NEW.business_id, 'branch_id', NEW.branch_id,
            'type', CASE NEW.status
                WHEN 'done' THEN 'ticket_without_sale' ELSE 'ticket_cancelled_in_service'
            END,
            'record_type', 'ticket', 'record_id', NEW.id, 'record_name', NEW.number,
            'created_at', NEW.finished_at, 'reason', NEW.finish_reason,
            'changes', jsonb_build_array(
                build_change('barber', NULL, find_record_name(NEW.business_id, NEW.barber_id)),
                build_change('service_ids', NULL, NEW.service_ids),
                build_change('started_at', NULL, NEW.started_at)
            )
        ),
        -- A barber cannot take payment, so the customer is still on the way to the cashier.
        CASE WHEN is_finished_by_barber THEN interval '30 minutes' ELSE interval '0' END
    );
    RETURN NULL;
END
$$;
CREATE TRIGGER flag_unpaid AFTER UPDATE ON queue_tickets FOR EACH ROW
WHEN (
    NEW.started_at IS NOT NULL AND NEW.finished_at IS NOT NULL
    AND (OLD.status, OLD.transaction_id) IS DISTINCT FROM (NEW.status, NEW.transaction_id)
)
EXECUTE FUNCTION flag_ticket();

CREATE FUNCTION flag_discount() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path FROM CURRENT AS $$
BEGIN
    PERFORM set_flag(
        NEW.manual_discount * 100 > NEW.subtotal * discount_limit_pct,
        describe_sale(NEW) || jsonb_build_object(
            'type', 'large_discount', 'staff_id', NEW.cashier_id, 'created_at', NEW.created_at,
            'amount', NEW.manual_discount, 'reason', NEW.discount_reason,
            'changes', jsonb_build_array(build_change('total', NEW.subtotal, NEW.total))
        )
    )
    FROM businesses WHERE id = NEW.business_id;
    RETURN NULL;
END
$$;
CREATE TRIGGER flag_discount AFTER INSERT ON transactions FOR EACH ROW
WHEN (NEW.manual_discount > 0) EXECUTE FUNCTION flag_discount();

CREATE FUNCTION flag_replaced_price() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path FROM CURRENT AS $$
BEGIN
    PERFORM set_flag(true, describe_sale(sale) || jsonb_build_object(
        'type', 'replaced_price', 'staff_id', sale.cashier_id, 'created_at', sale.created_at,
        'changes', (
            SELECT jsonb_agg(
                build_change('price', missed_price, unit_price)
                    || jsonb_build_object('item_name', name)
                ORDER BY line_index
            )
            FROM transaction_lines
            WHERE (business_id, transaction_id) = (sale.business_id, sale.id)
                AND missed_price IS NOT NULL
        )
    ))
    FROM transactions AS sale WHERE (business_id, id) = (NEW.business_id, NEW.transaction_id);
    RETURN NULL;
END
$$;
CREATE TRIGGER flag_replaced_price AFTER INSERT ON transaction_lines FOR EACH ROW
WHEN (NEW.missed_price IS NOT NULL) EXECUTE FUNCTION flag_replaced_price();

-- Release 1.0 told owners to enter wages as an expense.
CREATE FUNCTION is_wage_payment(movement cash_movements, payslip payslips) RETURNS boolean STABLE
RETURN (movement.business_id, movement.amount) = (payslip.business_id, payslip.net_pay)
    AND movement.business_date BETWEEN payslip.paid_at::date - 2 AND payslip.paid_at::date + 2;

-- A bank statement confirms a deposit, and the recipient's payslip confirms a payout or an advance.
CREATE FUNCTION flag_cash_out() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path FROM CURRENT AS $$
BEGIN
    PERFORM set_flag(
        NEW.amount > cash_out_limit AND NOT EXISTS (
            SELECT FROM payslips
            WHERE business_id = NEW.business_id AND is_wage_payment(NEW, payslips)
        ),
        describe_movement(NEW) || jsonb_build_object(
            'type', 'large_cash_out', 'staff_id', NEW.cashier_id, 'created_at', NEW.created_at,
            'reason', NEW.note
        )
    )
    FROM businesses WHERE id = NEW.business_id;
    RETURN NULL;
END
$$;
CREATE TRIGGER flag_cash_out AFTER INSERT ON cash_movements FOR EACH ROW
WHEN (
    NEW.category IN ('expense', 'refund', 'stock_purchase')
    OR (NEW.category = 'payslip_payment' AND NOT is_admin())
)
EXECUTE FUNCTION flag_cash_out();

CREATE FUNCTION resolve_wage_flag() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path FROM CURRENT AS $$
BEGIN
    UPDATE activity_flags AS flag SET status = 'resolved'
    FROM cash_movements AS movement
    WHERE (flag.business_id, flag.type, flag.status) = (NEW.business_id, 'large_cash_out', 'open')
        AND (movement.business_id, movement.id) = (flag.business_id, flag.record_id)
        AND is_wage_payment(movement, NEW);
    RETURN NULL;
END
$$;
CREATE TRIGGER resolve_wage_flag AFTER UPDATE ON payslips FOR EACH ROW
WHEN (NEW.status = 'paid') EXECUTE FUNCTION resolve_wage_flag();

-- The wait in review, and the resending after a restore, are not the device's delay.
CREATE FUNCTION flag_late_entry(
    description jsonb, entry_id uuid, cashier_id uuid, entry_time timestamptz
) RETURNS void LANGUAGE plpgsql SET search_path FROM CURRENT AS $$
BEGIN
    PERFORM set_flag(
        NOT EXISTS (
            SELECT FROM reviews
            WHERE (business_id, client_id) = (get_caller_business_id(), entry_id)
        ) AND NOT EXISTS (
            SELECT FROM restores
            WHERE business_id = get_caller_business_id()
                AND entry_time BETWEEN backup_at - interval '1 day' AND restored_at
        ),
        description || jsonb_build_object(
            'type', 'late_entry', 'staff_id', cashier_id,
            'changes', jsonb_build_array(build_change('made_at', NULL, entry_time))
        )
    );
END
$$;
REVOKE ALL ON FUNCTION flag_late_entry FROM PUBLIC;

CREATE FUNCTION is_late(entry_time timestamptz) RETURNS boolean STABLE
RETURN get_caller_id() IS NOT NULL AND entry_time < get_request_time() - interval '1 day';

CREATE FUNCTION flag_late_sale() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path FROM CURRENT AS $$
BEGIN
    PERFORM flag_late_entry(describe_sale(NEW), NEW.client_id, NEW.cashier_id, NEW.created_at);
    RETURN NULL;
END
$$;
CREATE TRIGGER flag_late AFTER INSERT ON transactions FOR EACH ROW
WHEN (is_late(NEW.created_at)) EXECUTE FUNCTION flag_late_sale();

CREATE FUNCTION flag_late_movement() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path FROM CURRENT AS $$
BEGIN
    PERFORM flag_late_entry(describe_movement(NEW), NEW.id, NEW.cashier_id, NEW.created_at);
    RETURN NULL;
END
$$;
CREATE TRIGGER flag_late AFTER INSERT ON cash_movements FOR EACH ROW
WHEN (is_late(NEW.created_at)) EXECUTE FUNCTION flag_late_movement();

CREATE FUNCTION flag_review(review reviews) RETURNS void
BEGIN ATOMIC
    SELECT set_flag(review.status = 'pending', describe_review(review) || jsonb_build_object(
        'type', 'pending_review', 'staff_id', review.staff_id, 'created_at', review.created_at
    ));
END;

CREATE FUNCTION flag_changed_review() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path FROM CURRENT AS $$
BEGIN
    PERFORM flag_review(NEW);
    RETURN NULL;
END
$$;
CREATE TRIGGER flag_pending AFTER INSERT OR UPDATE OF status ON reviews FOR EACH ROW
EXECUTE FUNCTION flag_changed_review();
SELECT flag_review(reviews) FROM reviews WHERE status = 'pending';

CREATE FUNCTION resolve_record_flags() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path FROM CURRENT AS $$
BEGIN
    UPDATE activity_flags SET status = 'resolved'
    WHERE (business_id, record_id) = (NEW.business_id, NEW.id) AND status <> 'resolved';
    RETURN NULL;
END
$$;
CREATE TRIGGER resolve_flags AFTER UPDATE OF voided_at ON transactions FOR EACH ROW
EXECUTE FUNCTION resolve_record_flags();
CREATE TRIGGER resolve_flags AFTER UPDATE OF voided_at ON cash_movements FOR EACH ROW
EXECUTE FUNCTION resolve_record_flags();
