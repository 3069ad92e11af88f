"""The profit report. Each amount belongs to one branch, or with a branch id of None to all."""
