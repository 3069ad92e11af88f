from sqlalchemy import select

from klimis.catalog.models import Service
from klimis.queue.models import QueueTicket, TicketStatus
from klimis.stock.models import StockLevel, StockMovement
from klimis.transactions.earnings import Tip
from tests.support.queue import add_ticket
from tests.support.sales import build_line, void_sale
from tests.support.sync import pull_page


def select_rows(admin, *columns):
    with admin.open_sql_session() as session:
        return session.execute(select(*columns)).all()


def test_tip_is_due_on_top_of_the_total(barber, create_sale):
    sale = create_sale(tipAmount=10_000, tipBarberId=barber.id, amountPaid=100_000)

    assert (sale["total"], sale["change"], sale["tipBarberName"]) == (50_000, 40_000, "Dimas")


def test_tip_earns_no_points_or_commission(barber, customer, create_sale):
    sale = create_sale(customerId=customer.id, tipAmount=20_000, tipBarberId=barber.id)

    assert (sale["pointsEarned"], sale["lines"][0]["commissionAmount"]) == (5, 20_000)


def test_tip_is_credited_to_its_barber(admin, barber, create_sale):
    create_sale(tipAmount=10_000, tipBarberId=barber.id)

    assert select_rows(admin, Tip.barber_id, Tip.amount, Tip.voided) == [(barber.id, 10_000, False)]


def test_void_takes_the_tip_back(admin, barber, create_sale):
    void_sale(admin, create_sale(tipAmount=10_000, tipBarberId=barber.id))

    assert select_rows(admin, Tip.voided) == [(True,)]


def test_sale_marks_each_of_its_tickets_done(shop, cashier, create_sale):
    ticket_ids = [add_ticket(cashier, shop.branch)["id"] for _ in range(2)]

    sale = create_sale(queueTicketIds=ticket_ids)

    tickets = pull_page(cashier)["queue"]
    assert [(ticket["status"], ticket["transactionId"]) for ticket in tickets] == [
        ("done", sale["id"])
    ] * 2


def test_cancelled_ticket_stays_cancelled_and_does_not_block_the_sale(shop, cashier, create_sale):
    ticket = add_ticket(cashier, shop.branch)
    shop.update_record(QueueTicket, ticket["id"], status=TicketStatus.CANCELLED)

    create_sale(queueTicketIds=[ticket["id"]])

    assert pull_page(cashier)["queue"][0]["status"] == "cancelled"


def test_sale_reduces_stock_by_all_lines_of_the_product(shop, admin, barber, create_sale):
    pomade = shop.add_product(track_stock=True)
    shop.insert_record(StockLevel, service_id=pomade.id, branch_id=shop.branch.id, quantity=10)

    create_sale(lines=[build_line(pomade, qty=2), build_line(pomade, barber)])

    assert select_rows(admin, StockLevel.quantity) == [(7,)]


def test_missing_stock_does_not_block_a_sale(shop, admin, create_sale):
    create_sale(lines=[build_line(shop.add_product(track_stock=True))])

    assert select_rows(admin, StockLevel.quantity) == [(-1,)]


def test_untracked_product_has_no_stock_movement(shop, admin, create_sale):
    create_sale(lines=[build_line(shop.add_product())])

    assert select_rows(admin, StockMovement.id) == []


def test_void_restores_stock_even_after_tracking_stopped(shop, admin, create_sale):
    pomade = shop.add_product(track_stock=True)
    sale = create_sale(lines=[build_line(pomade, qty=2)])
    shop.update_record(Service, pomade.id, track_stock=False)

    void_sale(admin, sale)

    assert select_rows(admin, StockLevel.quantity) == [(0,)]
    assert dict(select_rows(admin, StockMovement.reason, StockMovement.delta)) == {
        "sale": -2,
        "void": 2,
    }


def test_void_adds_no_stock_for_a_sale_made_before_tracking(shop, admin, create_sale):
    pomade = shop.add_product()
    sale = create_sale(lines=[build_line(pomade)])
    shop.update_record(Service, pomade.id, track_stock=True)

    void_sale(admin, sale)

    assert select_rows(admin, StockLevel.quantity) == []
