"""An Admin's changes to recorded money: corrections, refunds and voids."""
