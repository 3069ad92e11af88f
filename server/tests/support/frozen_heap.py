"""The fork server imports this last, so that no child's garbage collector copies its heap."""

import gc

gc.freeze()
