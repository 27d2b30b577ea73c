export const createAccountController = ({ userModel }) => ({
  erase: async (req, res) => {
    await userModel.remove(req.session.userId);
    res.json({});
  },
});
