"""Changes to master data whose rules depend on shifts, sales or accounts."""
