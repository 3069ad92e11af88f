"""Records and voids a sale, with its effects on every other domain."""
