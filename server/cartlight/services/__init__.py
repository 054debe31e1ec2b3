"""Domain logic. Services raise `DomainError` and leave the commit to their caller."""
