from sqlalchemy import select

from klimis.sales_summaries.models import SUMMARY_MODELS


def read_summaries(app, business_id):
    """Map each summary table to its rows. A row whose amounts are all 0 counts as absent."""
    rows_by_table = {}
    with app.state.session_factory() as session:
        for table in (model.__table__ for model in SUMMARY_MODELS):
            amount_names = [column.name for column in table.columns if not column.primary_key]
            query = select(table).filter_by(business_id=business_id).order_by(*table.primary_key)
            rows = session.execute(query).mappings()
            rows_by_table[table.name] = [
                dict(row) for row in rows if any(row[name] for name in amount_names)
            ]
    return rows_by_table
