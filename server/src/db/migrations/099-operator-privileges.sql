-- PostgreSQL lets every role run a new function. These run as the database owner, so they need a grant.
REVOKE ALL ON ALL FUNCTIONS IN SCHEMA operator FROM PUBLIC;
