"""What the business spends besides pay and products: expenses, and the rates of its fees."""
