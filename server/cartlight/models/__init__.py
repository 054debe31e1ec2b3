"""Database tables. Rows that belong to a user are deleted with that user by foreign key."""
