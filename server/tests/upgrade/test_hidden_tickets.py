from sqlalchemy import select

from klimis.queue.models import QueueTicket


def test_upgrade_cancels_only_the_active_tickets_of_earlier_dates(shared_client):
    query = select(QueueTicket).order_by(QueueTicket.business_date, QueueTicket.status)

    with shared_client.app.state.session_factory() as session:
        tickets = [(str(ticket.business_date), ticket.status) for ticket in session.scalars(query)]

    assert tickets == [
        ("2025-03-03", "cancelled"),
        ("2025-03-03", "cancelled"),
        ("2025-03-03", "done"),
        ("2025-03-04", "waiting"),
    ]
